/** Returned by a route handler to send bytes instead of JSON. With `fileName` it is a download. */
export class FileResponse {
  constructor({ content, contentType, fileName, headers = {} }) {
    this.content = content;
    this.contentType = contentType;
    this.fileName = fileName;
    this.headers = headers;
  }

  send(response) {
    if (this.fileName) response.attachment(this.fileName);
    response.set(this.headers).type(this.contentType).send(this.content);
  }
}
