import { keyOf } from '@ows/core/exercises/catalogue';
import { type LibraryFilter, onePerExercise, searchMovements } from '@ows/core/exercises/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Appear } from '@/components/ui/Appear';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { screenStyles } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { useSideways } from '@/components/ui/useSideways';
import { useSettings } from '@/data/settings';
import { openOwnExercise } from '@/data/trainingLinks';
import { space } from '@/theme';
import { useMovements } from '../useMovements';
import { searchWordsOf } from '../words';
import { ExerciseCard } from './ExerciseCard';
import { GroupChips } from './GroupChips';

type Choices = Omit<LibraryFilter, 'upTo'> & { myLevel?: boolean };

/** `children` stand above the search, and scroll away with it. */
export function ExerciseGrid({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['train', 'exercises']);
  const level = useSettings((settings) => settings.level);
  const columns = useSideways() ? 4 : 2;
  const [choices, setChoices] = useState<Choices>({});
  const { query = '', group = null, cameraOnly, noEquipment, myLevel } = choices;
  const change = (changes: Choices): void => setChoices({ ...choices, ...changes });
  const found = searchMovements(useMovements(), { ...choices, upTo: myLevel ? level : null }, searchWordsOf);

  const header = (
    <Column gap="xs" style={styles.header}>
      {children}
      <Row>
        <View style={screenStyles.fill}>
          <SearchField
            testID="exercise-search"
            placeholder={t('library.search')}
            value={query}
            onChangeText={(text) => change({ query: text })}
          />
        </View>
        <IconButton
          solid
          testID="add-own"
          icon="add"
          label={t('own.add')}
          onPress={() => openOwnExercise({})}
        />
      </Row>
      <ChipRow>
        <Chip
          testID="filter-camera"
          icon="videocam"
          label={t('camera')}
          selected={cameraOnly}
          onPress={() => change({ cameraOnly: !cameraOnly })}
        />
        <Chip
          testID="filter-no-equipment"
          label={t('exercises:noEquipment')}
          selected={noEquipment}
          onPress={() => change({ noEquipment: !noEquipment })}
        />
        <Chip
          testID="filter-my-level"
          label={t('library.myLevel')}
          selected={myLevel}
          onPress={() => change({ myLevel: !myLevel })}
        />
        <GroupChips value={group} onChange={(chosen) => change({ group: chosen })} />
      </ChipRow>
    </Column>
  );

  return (
    <Appear style={screenStyles.fill}>
      <FlatList
        key={columns}
        testID="exercise-grid"
        data={query.trim() ? found : onePerExercise(found)}
        numColumns={columns}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        // The whole library is drawn ahead and kept, so that a flick mounts no figure.
        windowSize={41}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.grid}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Empty icon="search" title={t('library.none')} message={t('library.noneHint')}>
            <Button
              testID="clear-filters"
              kind="secondary"
              label={t('library.showAll')}
              onPress={() => setChoices({})}
            />
            <Button
              testID="add-own-named"
              kind="quiet"
              icon="add"
              label={t('own.add')}
              onPress={() => openOwnExercise({ name: query.trim() || undefined })}
            />
          </Empty>
        }
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ExerciseCard movement={item} />
          </View>
        )}
      />
    </Appear>
  );
}

const GUTTER = space.md / 2;

const styles = StyleSheet.create({
  grid: { flexGrow: 1, paddingHorizontal: space.lg - GUTTER, paddingBottom: space.lg },
  header: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
  cell: { paddingHorizontal: GUTTER, paddingBottom: space.lg },
});
