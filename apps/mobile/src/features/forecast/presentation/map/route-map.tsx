import type { ForecastLeg } from '@cwg/contracts';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { useCardWidth } from '@/components/ui';
import { strings } from '@/localization/strings';
import { fonts, useColors } from '@/theme/theme';
import { linePath, type Point } from '../plotting';
import { windEffect } from '../wind';
import {
  besideSegment,
  keepRight,
  projectOutline,
  segmentAt,
  THE_START,
  windArrow,
} from './map-geometry';

const ROAD = 5;
const MARK_RADIUS = 10;
const CROWDED_SEGMENTS = 25;
const ROUNDED = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface RouteMapProps {
  leg: ForecastLeg;
  startColor: string;
  strokes: readonly string[];
  selected: number;
  onSelect(index: number): void;
}

function Mark({ at, label }: { at: Point; label: string }): ReactNode {
  const { text, card } = useColors();
  const half = label.length > 1 ? MARK_RADIUS + 4 : MARK_RADIUS;
  return (
    <G>
      <Circle cx={at.x} cy={at.y} r={half} fill={text} stroke={card} strokeWidth={2} />
      <Text
        x={at.x}
        y={at.y + 4}
        textAnchor="middle"
        fill={card}
        fontSize={12}
        fontFamily={fonts.strong}
      >
        {label}
      </Text>
    </G>
  );
}

export function RouteMap({
  leg,
  startColor,
  strokes,
  selected,
  onSelect,
}: RouteMapProps): ReactNode {
  const width = useCardWidth();
  const { text, quiet } = useColors();
  const { shape, roads, arrows } = useMemo(() => {
    const projected = projectOutline(leg.outline, width);
    const length = leg.segments.length > CROWDED_SEGMENTS ? 10 : 18;
    return {
      shape: projected,
      roads: projected.segments.map((pieces) =>
        pieces.map((piece) => linePath(keepRight(piece, ROAD / 2))).join(''),
      ),
      arrows: leg.segments.map(({ index, bearingDeg }) => {
        const wind = leg.samples[index]!;
        const beside = besideSegment(
          projected.segments[index]!,
          bearingDeg,
          ROAD + 2 + length * 0.6,
        );
        return windEffect(wind, bearingDeg) === 'calm'
          ? ''
          : windArrow(beside, wind.windFromDeg, length);
      }),
    };
  }, [leg, width]);

  const start = shape.segments[0]![0]![0]!;
  const finish = shape.segments.at(-1)!.at(-1)!.at(-1)!;
  const closed = Math.hypot(start.x - finish.x, start.y - finish.y) < MARK_RADIUS;
  const marks = strings.map;
  return (
    <View
      accessible
      role="img"
      aria-label={marks.summary}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX: x, locationY: y } }) =>
        onSelect(segmentAt(shape, { x, y }, selected))
      }
    >
      <Svg width={width} height={shape.height} style={{ pointerEvents: 'none' }}>
        {roads.map((road, index) => (
          <Path key={index} d={road} stroke={strokes[index]} strokeWidth={ROAD} {...ROUNDED} />
        ))}
        {selected !== THE_START && (
          <>
            <Path d={roads[selected]} stroke={text} strokeWidth={ROAD + 6} {...ROUNDED} />
            <Path
              d={roads[selected]}
              stroke={strokes[selected]}
              strokeWidth={ROAD + 1}
              {...ROUNDED}
            />
          </>
        )}
        <Path
          testID="wind-arrows"
          d={arrows.join('')}
          stroke={quiet}
          strokeWidth={1.6}
          {...ROUNDED}
        />
        {!closed && <Mark at={finish} label={marks.finish} />}
        <Circle
          cx={start.x}
          cy={start.y}
          r={MARK_RADIUS + (closed ? 8 : 4)}
          fill={startColor}
          stroke={selected === THE_START ? text : 'none'}
          strokeWidth={2}
        />
        <Mark at={start} label={closed ? marks.both : marks.start} />
      </Svg>
    </View>
  );
}
