export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** React Native's networking reads the file from its `uri` as it sends. */
export const appendFile = async (form: FormData, { uri, name, type }: LocalFile) =>
  form.append('file', { uri, name, type } as unknown as Blob);
