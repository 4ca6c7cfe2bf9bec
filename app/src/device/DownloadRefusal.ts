/** The server answered with an error in place of the file. */
export class DownloadRefusal extends Error {
  readonly status: number;
  readonly data: unknown;

  constructor(status: number, data: unknown) {
    super(`Download refused: ${status}`);
    this.status = status;
    this.data = data;
  }
}
