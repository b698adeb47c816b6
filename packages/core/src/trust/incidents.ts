import type { IncidentKind } from '../model';
import { DeviceValue, type Queries, type Transaction } from '../store';

export interface Incident {
  kind: IncidentKind;
  lastAt: string;
  /** The latest items or files that it concerned. */
  ids: string[];
}

const IDS_KEPT = 20;
const stored = new DeviceValue<Incident[]>('incidents');

/** One for each kind. */
export async function listIncidents(db: Queries): Promise<Incident[]> {
  return (await stored.get(db)) ?? [];
}

export async function reportIncident(
  tx: Transaction,
  kind: IncidentKind,
  ids: string[] = [],
): Promise<void> {
  const incidents = await listIncidents(tx);
  const earlier = incidents.find((incident) => incident.kind === kind);
  const latest = [...new Set([...ids, ...(earlier?.ids ?? [])])].slice(0, IDS_KEPT);
  const others = incidents.filter((incident) => incident !== earlier);
  await stored.set(tx, [{ kind, lastAt: tx.now, ids: latest }, ...others]);
  tx.announce('encryption');
}

export async function clearIncidents(tx: Transaction): Promise<void> {
  await stored.set(tx, null);
  tx.announce('encryption');
}
