import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, formatFileSize } from '../../constants/format';
import type { TakeExport } from '../../hooks/tape/useTakeExport';
import {
  estimateExportBytes,
  toUniqueFileNames,
} from '../../services/tape/exportPlan';
import {
  formatTakeName,
  getTrimmedDurationMs,
  isSlate,
} from '../../services/tape/takes';
import { space } from '../../theme/tokens';
import { Banner, OptionSection, Row, Segments, TextField } from '../ui';
import { describeTakeWithScene } from './takeText';

const LAYOUTS = [
  { value: 'separate', label: 'Separate videos' },
  { value: 'joined', label: 'One video' },
] as const;

const SLATE_POSITIONS = [
  { value: 'first', label: 'Slate first' },
  { value: 'last', label: 'Slate last' },
] as const;

const SIZE_LIMITS = [
  { value: 0, label: 'None' },
  ...[25, 50, 100, 300].map(value => ({ value, label: String(value) })),
];

interface ExportOptionsProps {
  takeExport: TakeExport;
}

function ArrangementOptions({
  takeExport: { keptTakes, includedTakes, preferences, toggleTake },
}: ExportOptionsProps): ReactElement {
  const { value, update } = preferences;
  return (
    <>
      {keptTakes.map(take => (
        <Row
          key={take.id}
          title={formatTakeName(take)}
          subtitle={describeTakeWithScene(take)}
          selectionRole="checkbox"
          isSelected={includedTakes.includes(take)}
          onPress={() => toggleTake(take.id)}
        />
      ))}
      <OptionSection title="Send as">
        <Segments
          label="Send as"
          options={LAYOUTS}
          value={value.isJoined ? 'joined' : 'separate'}
          onChange={layout => update({ isJoined: layout === 'joined' })}
        />
        {uniqBy(includedTakes, isSlate).length > 1 && (
          <View style={styles.spaced}>
            <Segments
              label="Slate position"
              options={SLATE_POSITIONS}
              value={value.slatePosition}
              onChange={slatePosition => update({ slatePosition })}
            />
          </View>
        )}
        {value.isJoined && uniqBy(includedTakes, 'isPortrait').length > 1 && (
          <View style={styles.spaced}>
            <Banner message="These mix portrait and landscape. One video takes the shape of its first part, and the others get black bars." />
          </View>
        )}
      </OptionSection>
    </>
  );
}

export function ExportOptions({
  takeExport,
}: ExportOptionsProps): ReactElement {
  const { keptTakes, files, maxSizeBytes, preferences } = takeExport;
  const safeNames = toUniqueFileNames(files.map(({ name }) => name));
  return (
    <>
      {keptTakes.length > 1 && <ArrangementOptions takeExport={takeExport} />}
      <OptionSection title="Size limit for each video, in MB">
        <Segments
          label="Size limit in megabytes"
          options={SIZE_LIMITS}
          value={preferences.value.maxMegabytes}
          onChange={maxMegabytes => preferences.update({ maxMegabytes })}
        />
      </OptionSection>
      <View style={styles.files}>
        {files.map((file, index) => (
          <TextField
            key={file.id}
            label={`File name for ${file.takes.map(formatTakeName).join(', ')}`}
            value={file.name}
            hint={compact([
              formatDuration(sumBy(file.takes, getTrimmedDurationMs) / 1000),
              `about ${formatFileSize(Math.min(maxSizeBytes, estimateExportBytes(file)))}`,
              safeNames[index] !== file.name && `sent as ${safeNames[index]}`,
            ]).join(' · ')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={name => takeExport.renameFile(file.id, name)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: space.sm },
  files: { padding: space.lg, paddingBottom: 0, gap: space.md },
});
