import type { Station } from '@greek-radio/domain/models/station';
import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONT } from '@/theme/fonts';
import { stationColours } from '@/theme/station-colours';
import { MeanderBand } from '@/views/controls/meander-band';
import { stationMark } from './station-mark';

/** Smaller tiles leave the meander out, where it would blur. */
const MEANDER_FROM = 72;
/** Some logos are a site's tiny icon, and the tile looks better than one blown up further. */
const MAX_ENLARGEMENT = 2;

interface Props {
  station: Pick<Station, 'id' | 'name' | 'logoUrl'>;
  size: number;
}

/** The generated tile, which the station's logo covers once it has loaded. */
export const StationEmblem = memo(function StationEmblem({ station, size }: Props): ReactNode {
  const { tile, disc } = stationColours(station.id);
  const { letters, frequency } = stationMark(station.name);
  const [loadedLogo, setLoadedLogo] = useState<string>();
  const hasMeander = size >= MEANDER_FROM;
  const discSize = size * (hasMeander ? 0.7 : 0.8);
  const letterSize = discSize * (frequency ? 0.34 : 0.44) * (letters.length > 2 ? 0.8 : 1);

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: Math.min(16, size / 8), backgroundColor: tile },
      ]}
    >
      <View style={styles.centre}>
        <View style={[styles.disc, { width: discSize, height: discSize, backgroundColor: disc }]}>
          <Text allowFontScaling={false} style={[styles.mark, type(letterSize)]}>
            {letters}
          </Text>
          {frequency && (
            <Text
              allowFontScaling={false}
              style={[styles.mark, styles.frequency, type(discSize * 0.22)]}
            >
              {frequency}
            </Text>
          )}
        </View>
      </View>
      {hasMeander && (
        <View style={{ marginBottom: size * 0.04 }}>
          <MeanderBand width={size} height={size * 0.09} color="rgba(255, 255, 255, 0.7)" />
        </View>
      )}
      {station.logoUrl && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.logo,
            { padding: size * 0.08 },
            loadedLogo !== station.logoUrl && styles.unseen,
          ]}
        >
          <Image
            source={station.logoUrl}
            recyclingKey={station.id}
            contentFit="contain"
            accessibilityLabel=""
            onLoad={({ source: { width, height } }) => {
              // A drawing may have no size of its own.
              const side = Math.max(width, height) || Infinity;
              if (side * MAX_ENLARGEMENT >= size) setLoadedLogo(station.logoUrl);
            }}
            style={styles.image}
          />
        </View>
      )}
    </View>
  );
});

const type = (fontSize: number): { fontSize: number; lineHeight: number } => ({
  fontSize,
  lineHeight: fontSize * 1.15,
});

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  mark: { color: '#FFFFFF', fontFamily: FONT.bold, includeFontPadding: false },
  frequency: { fontFamily: FONT.medium },
  logo: { backgroundColor: '#FFFFFF' },
  unseen: { opacity: 0 },
  image: { flex: 1 },
});
