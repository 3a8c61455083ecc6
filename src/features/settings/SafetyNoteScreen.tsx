import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { Group } from '../../components/layout/Group';
import { Row } from '../../components/layout/Row';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';

const NOTES = [
  { name: 'protection', icon: 'angle-acute' },
  { name: 'uncovered', icon: 'keyboard-outline' },
  { name: 'ignoredTaps', icon: 'gesture-tap' },
  { name: 'screenshots', icon: 'cellphone-screenshot' },
  { name: 'widget', icon: 'widgets-outline' },
  { name: 'restart', icon: 'restart' },
] as const satisfies { name: string; icon: IconName }[];

export function SafetyNoteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.safety.title')}>
      <ScreenScrollView>
        <Group>
          {NOTES.map(({ name, icon }) => (
            <Row
              key={name}
              leading={icon}
              title={t(`settings.safety.${name}.title`)}
              description={t(`settings.safety.${name}.text`)}
            />
          ))}
        </Group>
      </ScreenScrollView>
    </Screen>
  );
}
