import { useId } from 'react';
import { DIAL, arcTo, pointAt } from '../../helpers/dialGeometry';
import { usePalette } from '../../hooks/usePalette';
import { Circle, Defs, LinearGradient, Path, Stop, Svg } from '../ui/svg';

const ARC = { fill: 'none', strokeWidth: DIAL.stroke, strokeLinecap: 'round' };

/** The arc up to the target, with a dot for the room's reading. Both are shares of the sweep. */
export function DialFace({ target, ambient, grey }) {
  const palette = usePalette();
  const gradientId = `dial${useId().replace(/\W/g, '')}`;
  const dot = ambient !== null && pointAt(ambient);
  return (
    <Svg width={DIAL.width} height={DIAL.height} aria-hidden>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={DIAL.height}
          x2={DIAL.width}
          y2={0}
        >
          <Stop offset={0.2} stopColor={palette.dialStart} />
          <Stop offset={0.85} stopColor={palette.dialEnd} />
        </LinearGradient>
      </Defs>
      <Path d={arcTo(1)} stroke={palette.track} {...ARC} />
      <Path d={arcTo(target)} stroke={grey ? palette.outline : `url(#${gradientId})`} {...ARC} />
      {dot ? (
        <Circle
          cx={dot.x}
          cy={dot.y}
          r={4}
          fill={ambient < target ? palette.onFill : palette.caption}
        />
      ) : null}
    </Svg>
  );
}
