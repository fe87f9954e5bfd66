import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format } from 'prettier';

import { askBackend } from './ask-backend';

void askBackend()
  .then((vector) => format(JSON.stringify(vector), { parser: 'json' }))
  .then((json) => writeFile(path.join(__dirname, 'backend.json'), json));
