import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/field-frame';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSections } from '@/sections/hooks/use-sections.hook';
import { isOn } from '@/sections/layout';
import type { Section } from '@/sections/section.types';
import { useErase, useEraseReach } from '../hooks/use-erase.hook';
import { entriesIn, type Tally } from '../tally';
import { ExportButton } from './export-button';
import { ProgressBar } from './progress-bar';
import { TallyList } from './tally-list';

interface Props {
  /** Null for everything. */
  section: Section | null;
  tally: Tally;
  onClose: () => void;
}

const only = (section: Section, { sections }: Tally): Tally => ({
  sections: sections.filter(count => count.section.key === section.key),
  shared: 0,
  unknown: 0
});

export function EraseSheet({ section, tally, onClose }: Props) {
  const { t } = useTranslation();
  const { layout } = useSections();
  const { erase, share, failure } = useErase(section, onClose);
  const reach = useEraseReach(section);
  // The counts stay as they were confirmed while the erase runs.
  const [confirmed, setConfirmed] = useState<Tally | null>(null);
  const lost = confirmed ?? (section ? only(section, tally) : tally);
  const scope = section ? 'section' : 'all';
  const words = { title: section?.title() ?? '', count: entriesIn(lost) };

  const footer =
    share === null ? (
      <>
        <ExportButton look="outlined" label={t('backup.exportFirst')} />
        <ErrorLine error={failure} />
        <Button
          look="danger"
          label={t(`backup.ask.${scope}.action`, words)}
          onPress={() => {
            setConfirmed(lost);
            erase();
          }}
        />
      </>
    ) : (
      <ProgressBar label={t('backup.erasing')} share={share} />
    );

  return (
    <Sheet
      open
      title={t(`backup.ask.${scope}.title`, words)}
      footer={footer}
      onClose={onClose}
    >
      <Text tone="soft">
        {[
          t(`backup.ask.${scope}.message`, words),
          ...reach,
          t('backup.ask.final')
        ].join(' ')}
      </Text>
      <TallyList tally={lost} isOff={key => !isOn(layout, key)} />
    </Sheet>
  );
}
