import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface Findings {
  route?: string;
  allRoutes?: string[];
  /** Each fault, with the conditions that show it. */
  faults: Record<string, string[]>;
}

function findingsFolder(folder: string) {
  const inside = path.join(folder, 'findings');
  mkdirSync(inside, { recursive: true });
  return inside;
}

/** One file for each shot, so that running a few tests again replaces only their findings. */
export function saveFindings(folder: string, shot: string, findings: Findings) {
  writeFileSync(path.join(findingsFolder(folder), `${shot}.json`), JSON.stringify(findings));
}

/** Writes report.txt, and fails if it lists anything. */
export function summariseAudit(folder: string, { everyTest }: { everyTest: boolean }) {
  const inside = findingsFolder(folder);
  const shots = readdirSync(inside).map((file) => ({
    name: path.basename(file, '.json'),
    ...(JSON.parse(readFileSync(path.join(inside, file), 'utf8')) as Findings),
  }));
  const expected = everyTest ? [...new Set(shots.flatMap(({ allRoutes = [] }) => allRoutes))] : [];
  const lines = [
    ...expected
      .filter((route) => !shots.some((shot) => shot.route === route))
      .map((route) => `${route}: no shot of this route`),
    ...shots.flatMap(({ name, faults }) =>
      Object.entries(faults).map(([fault, where]) => `${name}: ${fault} [${where.join(', ')}]`),
    ),
  ];
  const report = path.join(folder, 'report.txt');
  writeFileSync(report, lines.map((line) => `${line}\n`).join(''));
  const summary = `${shots.length} screens audited, ${lines.length} findings`;
  if (lines.length > 0) throw new Error(`${summary}: see ${report}.`);
  console.log(summary);
}
