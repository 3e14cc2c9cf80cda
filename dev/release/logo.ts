/** The logo: a dotted route that makes the rounds of three checklist colors and ends in a tick. */

export interface LogoPath {
  /** SVG path data in a coordinate system whose origin is the logo's center. */
  data: string;
  color: string;
  /** A path with a stroke width is stroked; any other is filled. */
  strokeWidth?: number;
}

const ROUTE_RADIUS = 23.5;
const DOT_RADIUS = 1.9;
const STOP_RADIUS = 5.6;
const STOP_FILL_RADIUS = 4;
const TICK = 'M-10 0L-2 8L18.5 -15';

// Degrees, clockwise from three o'clock. The gap at the upper right is where the tick leaves the route.
const DOT_ANGLES = [-9, 8, 62, 79, 96, 150, 167, 184, 201, 255, 272, 289];
const STOPS = [
  { angle: 35, color: '#FFF700' },
  { angle: 123, color: '#00B5FF' },
  { angle: 228, color: '#FF944A' },
];

export function createMonochromeLogo(color: string): LogoPath[] {
  const circles = [
    ...DOT_ANGLES.map(angle => createCirclePath(angle, DOT_RADIUS)),
    ...STOPS.map(stop => createCirclePath(stop.angle, STOP_RADIUS)),
  ];
  return [
    ...circles.map(data => ({ data, color })),
    { data: TICK, color, strokeWidth: 7 },
  ];
}

export function createColorLogo(routeColor: string): LogoPath[] {
  return [
    ...createMonochromeLogo(routeColor),
    ...STOPS.map(({ angle, color }) => ({
      data: createCirclePath(angle, STOP_FILL_RADIUS),
      color,
    })),
  ];
}

function createCirclePath(angle: number, radius: number): string {
  const radians = (angle * Math.PI) / 180;
  const left = (ROUTE_RADIUS * Math.cos(radians) - radius).toFixed(2);
  const centerY = (ROUTE_RADIUS * Math.sin(radians)).toFixed(2);
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${left} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
