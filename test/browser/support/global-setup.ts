import { exportWebApp } from '../../support/web-export';

export default function exportDevApp() {
  console.log('Exporting the dev entry for the web.');
  exportWebApp('dev');
}
