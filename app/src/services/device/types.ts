export type HeaderMap = Record<string, string>;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What the app made for the user (PDFs and downloads), or its copy of a workbook that they picked. */
export type FileKind = 'made' | 'picked';

export interface PickedFile {
  name: string;
  size: number | null;
  /** Where the app's own copy is. Only the device adapters can read it. */
  source: string;
}

/** The server's answer, whatever its status. */
export interface RawReply {
  status: number;
  /** Names are lower-case. */
  headers: HeaderMap;
  /** Empty for a download that was handed to the user. */
  body: string;
}

export interface ServerCall {
  url: string;
  headers: HeaderMap;
  signal?: AbortSignal;
}

export interface WorkbookUpload extends ServerCall {
  fields: Record<string, string>;
  file: PickedFile;
  /** Gets the share of the request that was sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface FileDownload extends ServerCall {
  /** With its extension. */
  fileName: string;
}

export interface HtmlDocument {
  /** A whole page with its text escaped: a phone's renderer runs scripts. */
  html: string;
  /** With or without `.pdf`. */
  fileName: string;
}
