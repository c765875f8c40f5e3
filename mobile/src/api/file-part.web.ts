import type { LocalFile } from './file-part';

export const appendFile = async (form: FormData, { uri, name }: LocalFile) =>
  form.append('file', await (await fetch(uri)).blob(), name);
