import { type Level, LEVELS } from '@ows/core/contract/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { reportSave } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { updateSettings, useSettings } from '@/data/settings';
import { colors, space, TOUCH_TARGET } from '@/theme';
import { LevelBars } from '../LevelBadge';

export function LevelPicker(): ReactElement {
  const { t } = useTranslation(['train', 'exercises']);
  const level = useSettings((settings) => settings.level);
  const [open, setOpen] = useState(false);
  const name = t(`exercises:level.${level}`);

  function choose(chosen: Level): void {
    setOpen(false);
    void reportSave(updateSettings({ level: chosen }));
  }

  return (
    <>
      <Touchable
        testID="level"
        aria-label={t('level.change', { name })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <LevelBars level={level} />
        <Text variant="smallStrong" maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
      {open && (
        <Sheet testID="level-sheet" title={t('level.title')} onClose={() => setOpen(false)}>
          <Text color="muted">{t('level.why')}</Text>
          <Column gap="sm" role="radiogroup">
            {LEVELS.map((option) => (
              <TouchableCard
                key={option}
                testID={`level-${option}`}
                role="radio"
                aria-checked={option === level}
                onPress={() => choose(option)}
                style={[styles.option, option === level && styles.chosen]}
              >
                <Row gap="md">
                  <LevelBars level={option} />
                  <Column grow gap="xs">
                    <Text variant="strong">{t(`exercises:level.${option}`)}</Text>
                    <Text variant="small" color="muted">
                      {t(`level.${option}`)}
                    </Text>
                  </Column>
                  <Icon
                    name={option === level ? 'radio-button-on' : 'radio-button-off'}
                    color={option === level ? 'ember' : 'muted'}
                  />
                </Row>
              </TouchableCard>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.sm,
  },
  option: { backgroundColor: colors.inset },
  chosen: { borderColor: colors.ember },
});
