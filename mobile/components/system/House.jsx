import { memo } from 'react';
import { usePalette } from '../../hooks/usePalette';
import { G, Path, Rect, Svg } from '../ui/svg';

const WALL = { x: 12, y: 44, width: 168, height: 108 };
const PANE = { width: 30, height: 28, gapX: 9, gapY: 12 };
const GLOW_RINGS = [2, 4, 6];
const GLOWING = ['accentFill', 'coolingFill'];

function paneAt(position, count) {
  const columns = count > 3 ? Math.ceil(count / 2) : count;
  const rows = Math.ceil(count / columns);
  const centred = (room, things, thing, gap) => (room - things * (thing + gap) + gap) / 2;
  // The first zones are on the ground floor.
  const row = rows - 1 - Math.floor(position / columns);
  return {
    x:
      WALL.x +
      centred(WALL.width, columns, PANE.width, PANE.gapX) +
      (position % columns) * (PANE.width + PANE.gapX),
    y:
      WALL.y +
      centred(WALL.height - 6, rows, PANE.height, PANE.gapY) +
      row * (PANE.height + PANE.gapY),
  };
}

const Pane = memo(function Pane({ colour, x, y }) {
  const palette = usePalette();
  const rings = GLOWING.includes(colour) ? [...GLOW_RINGS, 0] : [0];
  return (
    <G fill={palette[colour]}>
      {rings.map((ring) => (
        <Rect
          key={ring}
          x={x - ring}
          y={y - ring}
          width={PANE.width + 2 * ring}
          height={PANE.height + 2 * ring}
          rx={5 + ring}
          opacity={ring ? 0.09 : 1}
        />
      ))}
    </G>
  );
});

/** The dusk house. `windows` names a palette colour for each zone, separated by spaces. */
export const House = memo(function House({ windows, width }) {
  const palette = usePalette();
  const colours = windows.split(' ').filter(Boolean);
  return (
    <Svg width={width} height={(width * 152) / 192} viewBox="0 0 192 152" aria-hidden>
      <Rect x={138} y={10} width={14} height={26} fill={palette.roof} />
      <Rect {...WALL} fill={palette.house} />
      <Path d="M0 46L96 0L192 46Z" fill={palette.roof} />
      {colours.map((colour, position) => (
        <Pane key={position} colour={colour} {...paneAt(position, colours.length)} />
      ))}
    </Svg>
  );
});
