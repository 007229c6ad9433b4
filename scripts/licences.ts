import fs from 'node:fs';
import path from 'node:path';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** A bundle holds copies of other people's packages, so their licences must travel with it. */
export function writeLicences(bundledFiles: string[], outfile: string): void {
  const folders = new Set(bundledFiles.flatMap((file) => PACKAGE_FOLDER.exec(file)?.[0] ?? []));
  const notices = [...folders].sort().flatMap((folder) =>
    fs
      .readdirSync(folder, { withFileTypes: true })
      .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
      .map(({ name }) => `${folder}\n\n${fs.readFileSync(path.join(folder, name), 'utf8')}`)
  );
  fs.writeFileSync(outfile, notices.join(`\n${'-'.repeat(80)}\n`));
}
