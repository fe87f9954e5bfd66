import { useState, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Announcement } from '@/core/components/announcement';
import { t } from '@/core/l10n';

import type { Row } from './row-notes';
import { platformText, trainName } from './wording';

/** Tells a screen reader of each platform change, once. */
export function PlatformAnnouncement({ rows }: { rows: Row[] }): ReactNode {
  const changes = rows
    .filter((row) => row.previousPlatform)
    .map(({ service, type }) =>
      t('board.platformAnnouncement', {
        train: trainName(service, type),
        platform: platformText(service),
      }),
    );
  const [said, setSaid] = useState({ changes, text: '' });
  const unsaid = changes.filter((change) => !said.changes.includes(change));
  if (unsaid.length > 0) setSaid({ changes, text: unsaid.join(' ') });

  if (!said.text) return null;
  return (
    <Announcement key={said.text} text={said.text} style={styles.unseen}>
      <Text>{said.text}</Text>
    </Announcement>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
