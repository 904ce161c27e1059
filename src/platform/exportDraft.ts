import { ExplainedError } from '../domain/failures';

/** The files of one export, from their first byte until the user has them. */
export interface ExportDraft {
  /** Adds text to the end of a file, which it creates if need be. */
  append(fileName: string, text: string): Promise<void>;
  addPdf(fileName: string, html: string): Promise<void>;
  /** Succeeds too when the user closes the share sheet or the print dialog. */
  handOver(): Promise<void>;
  discard(): Promise<void>;
}

/** A draft rejects with this once export files were removed under it. */
export class ExportStopped extends ExplainedError {
  constructor() {
    super('The export was stopped.');
  }
}
