import { stopEveryDraft, watchForStop, type ExportDraft } from './exportDraft';

export const handOverHints = {
  csv: 'In a browser, each kind of record is a download. Allow several downloads if you are asked.',
  pdf: 'In a browser, the print dialog opens. Choose “Save as PDF” there.',
};

/** What frees each download and print frame that the page still holds. */
const releases: (() => void)[] = [];

function releaseAll(): void {
  releases.splice(0).forEach(release => release());
}

/** Also stops every export under way. Saved downloads are out of its reach. */
export async function removeExportFiles(): Promise<void> {
  stopEveryDraft();
  releaseAll();
}

function download(fileName: string, parts: string[]): void {
  const url = URL.createObjectURL(new Blob(parts, { type: 'text/csv' }));
  releases.push(() => URL.revokeObjectURL(url));
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

function print(html: string): Promise<void> {
  return new Promise(resolve => {
    const frame = document.createElement('iframe');
    const release = (): void => {
      frame.remove();
      resolve();
    };
    releases.push(release);
    frame.style.cssText = 'position: fixed; top: 0; visibility: hidden';
    frame.srcdoc = html;
    // The frame stays, since some browsers print after print() has returned.
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

export function startExportDraft(): ExportDraft {
  const files = new Map<string, string[]>();
  const reports: string[] = [];
  const requireCurrent = watchForStop();

  return {
    append: async (fileName, text) => {
      requireCurrent();
      const parts = files.get(fileName) ?? [];
      parts.push(text);
      files.set(fileName, parts);
    },
    addPdf: async (_fileName, html) => {
      reports.push(html);
    },
    handOver: async () => {
      requireCurrent();
      releaseAll();
      files.forEach((parts, fileName) => download(fileName, parts));
      await Promise.all(reports.map(print));
    },
    discard: async () => {
      files.clear();
      reports.length = 0;
    },
  };
}
