/** What the app needs from a device. Each has a phone and a browser adapter. */

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: readonly SqlValue[];
}

/**
 * Failures reject with an Error, and so does any call after close().
 * Deleted rows are overwritten in the file (secure_delete).
 */
export interface SqlConnection {
  /**
   * Android binds a SELECT's parameters as text and null as "". So compare a
   * parameter only with a typed column, never with an expression or with null.
   */
  select<Row>(
    sql: string,
    params?: readonly (string | number)[],
  ): Promise<Row[]>;
  /** Runs all the statements in one transaction, or none of them. */
  write(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  /** Creates the file if need be. A name is open at most once at a time. */
  open(name: string): Promise<SqlConnection>;
  /** Removes a closed database. Succeeds when there is none. */
  remove(name: string): Promise<void>;
}

export interface StoredSignIn {
  email: string;
  token: string;
}

export interface TokenStore {
  /** Null when nothing is stored. Rejects when the store can't be read. */
  read(): Promise<StoredSignIn | null>;
  write(signIn: StoredSignIn): Promise<void>;
  clear(): Promise<void>;
}
