// The part of expo-file-system that the app uses, over `phone.files`.
export const Paths = { cache: { uri: "file:///cache" } };

class Place {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get exists() {
    return globalThis.phone.files.has(this.uri);
  }
  delete() {
    const { files } = globalThis.phone;
    [...files.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => files.delete(uri));
  }
}

export class Directory extends Place {
  create() {
    globalThis.phone.files.set(this.uri, null);
  }
}

export class File extends Place {
  get size() {
    return globalThis.phone.files.get(this.uri).length;
  }
  async bytes() {
    return new TextEncoder().encode(globalThis.phone.files.get(this.uri));
  }
  write(text) {
    globalThis.phone.files.set(this.uri, text);
  }
  move(target) {
    target.write(`moved from ${this.uri}`);
  }
}
