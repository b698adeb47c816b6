import { forceLink, forceManyBody, forceSimulation, forceX, forceY } from 'd3-force';
import type { Simulation } from 'd3-force';
import type { GraphOptions } from '../contract';

export type Dot = GraphOptions['nodes'][number] & { x: number; y: number; radius: number };

export interface Layout {
  /** The best connected first, which is the order in which they get labels. */
  dots: Dot[];
  lines: { source: Dot; target: Dot }[];
  /** Stopped: the canvas ticks it between gestures. */
  simulation: Simulation<Dot, undefined>;
}

/** Past this many notes, a rougher layout that settles sooner is the better one. */
const MANY = 1000;

/** Notes that were in `previous` start where they stood. */
export function layOut({ nodes, edges }: GraphOptions, previous: Dot[]): Layout {
  const degrees = nodes.map(() => 0);
  for (const index of edges.flat()) degrees[index] = (degrees[index] ?? 0) + 1;
  const known = new Map(previous.map((dot) => [dot.id, dot]));
  const placed = nodes.map((node, index): Dot => {
    const { x = NaN, y = NaN } = known.get(node.id) ?? {};
    return { ...node, x, y, radius: Math.min(4 + 1.5 * Math.sqrt(degrees[index] ?? 0), 16) };
  });
  const lines = edges.map(([from, to]) => ({
    source: placed[from] as Dot,
    target: placed[to] as Dot,
  }));
  const dots = placed.sort((a, b) => b.radius - a.radius);

  const isLarge = dots.length > MANY;
  const repulsion = forceManyBody().strength(-140);
  const simulation = forceSimulation(dots)
    .stop()
    .alphaDecay(isLarge ? 0.06 : 0.03)
    .force('links', forceLink(lines).distance(50))
    .force('repulsion', repulsion.theta(isLarge ? 1.6 : 0.9))
    .force('x', forceX().strength(0.07))
    .force('y', forceY().strength(0.07));
  return { dots, lines, simulation };
}
