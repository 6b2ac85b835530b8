import { formatLocalDate } from "@decivino/common";
import type { VenueFeedback } from "@decivino/validators";
import type { ReactElement } from "react";
import Svg, { Circle, G, Line, Polyline, Rect, Text } from "react-native-svg";
import { useColors } from "@/hooks/use-colors";
import { FONT_FAMILIES } from "@/lib/fonts";
import { STAR_VALUES } from "@/lib/stars";
import { useLanguage } from "@/stores/preferences-store";

export const AXIS_WIDTH = 16;
export const PLOT_HEIGHT = 172;
const GRID_TOP = 12;
const GRID_HEIGHT = 128;
const MAX_STARS = STAR_VALUES.length;
/** The axis starts here unless a month is lower, so that usual differences are visible. */
const DEFAULT_MIN_STARS = 3;

type TrendPlotProps = {
  months: VenueFeedback["monthlyTrend"];
  selectedIndex: number;
  width: number;
};

export function TrendPlot({ months, selectedIndex, width }: TrendPlotProps): ReactElement {
  const colors = useColors();
  const language = useLanguage();
  const columnWidth = (width - AXIS_WIDTH) / months.length;
  const averages = months.flatMap(({ ratingAvg }) => ratingAvg ?? []);
  const minStars = Math.min(DEFAULT_MIN_STARS, ...averages.map(Math.floor));
  const getX = (index: number): number => AXIS_WIDTH + (index + 0.5) * columnWidth;
  const getY = (stars: number): number =>
    GRID_TOP + ((MAX_STARS - stars) / (MAX_STARS - minStars)) * GRID_HEIGHT;
  const points = months.flatMap(({ ratingAvg }, index) =>
    ratingAvg === null ? [] : { index, x: getX(index), y: getY(ratingAvg) },
  );
  const labelProps = {
    fill: colors.onSurfaceVariant,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 11,
  };

  return (
    <Svg width={width} height={PLOT_HEIGHT} aria-hidden>
      {selectedIndex >= 0 && (
        <Rect
          x={getX(selectedIndex) - columnWidth / 2}
          width={columnWidth}
          height={GRID_HEIGHT + 2 * GRID_TOP}
          rx={8}
          fill={colors.primaryContainer}
        />
      )}
      {STAR_VALUES.filter((stars) => stars >= minStars).map((stars) => (
        <G key={stars}>
          <Line
            x1={AXIS_WIDTH}
            x2={width}
            y1={getY(stars)}
            y2={getY(stars)}
            stroke={colors.outlineVariant}
          />
          <Text {...labelProps} y={getY(stars) + 4}>
            {stars}
          </Text>
        </G>
      ))}
      <Polyline
        points={points.flatMap(({ x, y }) => [x, y]).join(" ")}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.map(({ index, x, y }) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === selectedIndex ? 5 : 3.5}
          fill={index === selectedIndex ? colors.primary : colors.surface}
          stroke={colors.primary}
          strokeWidth={2}
        />
      ))}
      {months.map(
        ({ month }, index) =>
          index % 2 === 1 && (
            <Text
              key={month}
              {...labelProps}
              x={getX(index)}
              y={PLOT_HEIGHT - 4}
              textAnchor="middle"
            >
              {formatLocalDate(`${month}-01`, "monthShort", language)}
            </Text>
          ),
      )}
    </Svg>
  );
}
