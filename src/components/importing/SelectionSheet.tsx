import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import type { PreviewEditor } from '../../hooks/importing/usePreviewEditor';
import {
  getPageRange,
  isInPageRange,
  selectScenes,
  type PageRange,
} from '../../importing/preview/importPreview';
import { createPageRangeSchema } from '../../importing/preview/pageRangeSchema';
import { space } from '../../theme/tokens';
import type { ParsedScene } from '../../types/parsedScript';
import {
  Button,
  Chip,
  ChipGroup,
  ListSheet,
  MAX_SHORT_LIST_LENGTH,
  Row,
} from '../ui';
import { PageRangeFields } from './PageRangeFields';

function countSpeeches({ lines }: ParsedScene): number {
  return lines.filter(({ kind }) => kind === 'dialogue').length;
}

function formatPageRange({ first, last }: PageRange): string {
  return first === last ? `page ${first}` : `pages ${first}–${last}`;
}

function describeScene(scene: ParsedScene): string {
  const speechCount = countSpeeches(scene);
  const speeches =
    speechCount > 0 ? formatCount(speechCount, 'line') : 'No dialogue';
  const pages = getPageRange([scene]);
  return pages ? `${speeches} · ${formatPageRange(pages)}` : speeches;
}

interface SelectionSheetProps {
  editor: PreviewEditor;
  onClose(): void;
}

/** Chooses the scenes and pages to import. */
export function SelectionSheet({
  editor,
  onClose,
}: SelectionSheetProps): ReactElement {
  const { preview } = editor;
  const { script, roleNames } = preview;
  const [excludedSceneIndexes, setExcludedSceneIndexes] = useState(
    preview.excludedSceneIndexes,
  );
  const [pageTexts, setPageTexts] = useState({
    first: String(preview.pageRange?.first ?? ''),
    last: String(preview.pageRange?.last ?? ''),
  });
  const bounds = useMemo(() => getPageRange(script.scenes), [script]);
  const validation =
    bounds && createPageRangeSchema(bounds).safeParse(pageTexts);
  const pageRange = validation?.data ?? null;
  const corrected = { ...preview, excludedSceneIndexes, pageRange };
  const selectedScenes = selectScenes(corrected);
  const entries = script.scenes.map((scene, index) => ({ scene, index }));

  const excludeScenes = (isExcluded: (scene: ParsedScene) => boolean): void =>
    setExcludedSceneIndexes(
      entries
        .filter(({ scene }) => isExcluded(scene))
        .map(({ index }) => index),
    );
  const hasRoleLine = ({ lines }: ParsedScene): boolean =>
    lines.some(({ speakers }) =>
      speakers.some(name => roleNames.includes(name)),
    );
  const summary = `${formatCount(selectedScenes.length, 'scene')}, ${formatCount(sumBy(selectedScenes, countSpeeches), 'line')}`;

  const header = (
    <View style={styles.header}>
      {bounds && bounds.last > bounds.first && (
        <PageRangeFields
          bounds={bounds}
          texts={pageTexts}
          error={validation?.error}
          onChange={setPageTexts}
        />
      )}
      <ChipGroup>
        <Chip label="All" onPress={() => excludeScenes(() => false)} />
        <Chip label="None" onPress={() => excludeScenes(() => true)} />
        {roleNames.length > 0 && (
          <Chip
            label="Only my scenes"
            onPress={() => excludeScenes(scene => !hasRoleLine(scene))}
          />
        )}
      </ChipGroup>
    </View>
  );

  return (
    <ListSheet
      title="What to keep"
      items={entries.filter(({ scene }) =>
        scene.lines.some(line => isInPageRange(line, pageRange)),
      )}
      isLong={entries.length > MAX_SHORT_LIST_LENGTH}
      header={header}
      renderRow={({ scene, index }) => (
        <Row
          title={scene.heading}
          subtitle={describeScene(scene)}
          selectionRole="checkbox"
          isSelected={!excludedSceneIndexes.includes(index)}
          onPress={() =>
            setExcludedSceneIndexes(xor(excludedSceneIndexes, [index]))
          }
        />
      )}
      footer={
        <Button
          label={
            selectedScenes.length > 0
              ? `Keep ${summary}`
              : 'Choose at least one scene'
          }
          isDisabled={
            selectedScenes.length === 0 || validation?.success === false
          }
          onPress={() => {
            editor.applyCorrection(corrected, `Keeping ${summary}`);
            onClose();
          }}
        />
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.lg },
});
