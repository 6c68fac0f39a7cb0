import type { NetworkKind } from '@greek-radio/domain/models/usage-record';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { UsagePeriod, UsageTotal } from '@/core/usage/usage-log';
import { dataSize } from '@/locales/data-size';
import { usageText } from '@/locales/usage';
import { useLanguage, useText } from '@/locales/use-text';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';

const NETWORKS: NetworkKind[] = ['wifi', 'cellular'];
const LINES = ['stream', 'recording', 'title', 'total'] as const;
const COLUMN_WIDTH = 80;

interface Props {
  period: UsagePeriod;
  totals: readonly UsageTotal[];
}

/** One period: a line for each kind of traffic, and a column for each network. */
export function UsageTable({ period, totals }: Props): ReactNode {
  const { colors } = useAppTheme();
  const language = useLanguage();
  const text = useText(usageText);
  // With large text the two figures drop below their label, and share the width.
  const { width, fontScale } = useWindowDimensions();
  const minWidth = Math.min(COLUMN_WIDTH * fontScale, width / 2 - SCREEN_MARGIN);

  const size = (line: (typeof LINES)[number], network: NetworkKind): string => {
    const bytes = totals
      .filter((total) => total.network === network && (line === 'total' || total.kind === line))
      .reduce((sum, total) => sum + total[period], 0);
    return dataSize(bytes, language);
  };

  return (
    <View>
      <View style={[styles.row, styles.head, { borderColor: colors.outlineVariant }]}>
        <Text
          variant="titleMedium"
          role="heading"
          aria-level={2}
          style={[styles.label, styles.bold]}
        >
          {text.periods[period]}
        </Text>
        <View aria-hidden style={styles.figures}>
          {NETWORKS.map((network) => (
            <Text
              key={network}
              variant="labelLarge"
              style={[styles.figure, { minWidth, color: colors.onSurfaceVariant }]}
            >
              {text.networks[network]}
            </Text>
          ))}
        </View>
      </View>
      {LINES.map((line) => (
        <View key={line} style={styles.row}>
          <Text
            aria-hidden
            variant="bodyMedium"
            style={[styles.label, line === 'total' && styles.bold]}
          >
            {text.lines[line]}
          </Text>
          <View style={styles.figures}>
            {NETWORKS.map((network) => (
              // A phone's screen reader knows no tables, so each figure names its place.
              <View
                key={network}
                accessible
                role="group"
                aria-label={`${text.periods[period]}, ${text.lines[line]}, ${text.networks[network]}: ${size(line, network)}`}
              >
                <Text
                  variant="bodyMedium"
                  style={[styles.figure, { minWidth }, line === 'total' && styles.bold]}
                >
                  {size(line, network)}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', paddingVertical: 4 },
  head: { borderBottomWidth: 1, paddingBottom: 6, marginBottom: 4 },
  label: { flexGrow: 1, maxWidth: '100%' },
  bold: { fontFamily: FONT.bold },
  figures: { flexDirection: 'row', marginLeft: 'auto' },
  figure: { textAlign: 'right', paddingLeft: 16, fontVariant: ['tabular-nums'] },
});
