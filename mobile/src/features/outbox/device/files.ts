import { Directory, File, Paths } from 'expo-file-system';

/** An account's files in the documents folder. Only names are stored, since iOS moves that folder. */
export function filesOf(accountId: string) {
  const folder = () => new Directory(Paths.document, 'outbox', accountId);
  const fileAt = (name: string) => new File(folder(), name);
  return {
    async keep(name: string, uri: string) {
      folder().create({ intermediates: true, idempotent: true });
      await new File(uri).copy(fileAt(name));
    },
    async uriOf(name: string) {
      return fileAt(name).exists ? fileAt(name).uri : null;
    },
    async drop(name: string) {
      if (fileAt(name).exists) fileAt(name).delete();
    },
    async dropAll() {
      if (folder().exists) folder().delete();
    },
  };
}
