import type { Drainage, DrainageNode } from "./drainage";
import type { Point, Random } from "./grid";
import { findNearestVertex, interpolatePoint, smoothPolyline, unwrapPolyline } from "./polyline";

const MIN_STREAM_CATCHMENT = 9;
const MIN_CREEK_CATCHMENT = 55;

export interface Streams {
  rivers: Point[][];
  creeks: Point[][];
  intermittentStreams: Point[][];
}

/** Smooths the path through `nodePoints` and displaces it sideways into meanders. */
function createChannel(nodePoints: Point[], meanderM: number, random: Random): Point[] {
  const points = smoothPolyline(unwrapPolyline(nodePoints), 1);
  const getOffsetM = (): number => (random() - 0.5) * 2 * meanderM;
  const bends = points
    .slice(1, -1)
    .flatMap((end, index) => [interpolatePoint(points[index]!, end, 0.5), end])
    .slice(1)
    .map(([x, y]): Point => [x + getOffsetM(), y + getOffsetM()]);
  return smoothPolyline([points[0]!, ...bends, points.at(-1)!], 3);
}

/** Traces each channel downstream, from its head to the larger channel that it joins. */
export function traceStreams({ nodes, riverNodes }: Drainage, random: Random): Streams {
  const riverPoints = [...riverNodes, riverNodes[0]!].map((node) => node.point);
  const river = createChannel(riverPoints, 3, random);
  const streams: Streams = { rivers: [river], creeks: [], intermittentStreams: [] };
  const channelsByNode = new Map(riverNodes.map((node) => [node, river]));

  const largestFirst = nodes
    .filter((node) => node.receiver && node.catchmentSize >= MIN_STREAM_CATCHMENT)
    .sort((first, second) => second.catchmentSize - first.catchmentSize);
  const largestDonors = new Map([...largestFirst].reverse().map((node) => [node.receiver, node]));
  const isCreek = (node: DrainageNode): boolean => node.catchmentSize >= MIN_CREEK_CATCHMENT;

  function collectUpstreamNodes(node: DrainageNode): DrainageNode[] {
    const donor = largestDonors.get(node);
    const isSameKind = donor && isCreek(donor) === isCreek(node);
    return isSameKind ? [...collectUpstreamNodes(donor), node] : [node];
  }

  for (const mouth of largestFirst) {
    if (channelsByNode.has(mouth)) continue;
    const receiver = mouth.receiver!;
    const confluence = findNearestVertex(channelsByNode.get(receiver)!, receiver.point);
    const channelNodes = collectUpstreamNodes(mouth);
    const nodePoints = [...channelNodes.map((node) => node.point), confluence];
    const channel = createChannel(nodePoints, isCreek(mouth) ? 22 : 9, random);
    for (const node of channelNodes) channelsByNode.set(node, channel);
    streams[isCreek(mouth) ? "creeks" : "intermittentStreams"].push(channel);
  }
  return streams;
}
