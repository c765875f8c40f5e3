import { api } from '@market/contract';
import { cleanPhoto, photoFile } from '@/features/media';
import { callerFor, keepOnDevice, keptUri, queuePost } from '@/features/outbox';
import type { DraftCard, Task } from './card';
import type { Outcome } from './task-outcomes';

const done = (changes?: Extract<Outcome, { kind: 'done' }>['changes']): Outcome => ({
  kind: 'done',
  changes,
});

/** Does one task. Rejects with a `Problem`, or with an error of the device's. */
export async function perform(accountId: string, card: DraftCard, task: Task): Promise<Outcome> {
  const call = callerFor(accountId);
  const once = { idempotencyKey: task.id };
  const localUri = () => keptUri(accountId, card.file ?? '');
  const photoKey = card.photoKey ?? card.draft?.sourcePhotoKey ?? '';
  const params = card.draft && { id: card.draft.id };

  switch (task.kind) {
    case 'shrink': {
      const { uri } = await cleanPhoto(await localUri());
      return done({ file: await keepOnDevice(accountId, uri), shrunk: true });
    }
    case 'upload': {
      const { key } = await call(api.uploadPhoto, { file: photoFile({ uri: await localUri() }) }, once);
      return done({ photoKey: key });
    }
    case 'draft':
      return done({ draft: await call(api.draftFromPhoto, { body: { photoKey } }, once) });
    case 'read-list': {
      const body = { photoKey, replacesDraftId: card.draft?.id };
      return { kind: 'listed', ...(await call(api.readPriceList, { body }, once)) };
    }
    case 'name': {
      const { item, title, fromPriceList = card.seenAsList } = task.naming;
      const body = { itemId: item?.id, title };
      const draft = params
        ? await call(api.reviseDraft, { params, body }, once)
        : await call(
            api.writeDraft,
            { body: { ...body, fromPriceList, photoKey: photoKey || undefined } },
            once,
          );
      return done({ draft });
    }
    case 'discard':
    case 'restore':
      if (params) await call(task.kind === 'discard' ? api.discardDraft : api.restoreDraft, { params }, once);
      return done();
    case 'post':
      queuePost(accountId, task.id, { ...task.content, draftId: card.draft?.id ?? null });
      return done();
  }
}
