import multipart from '@fastify/multipart';
import { postRoutes } from '@rackmates/core/posts/contract';
import { HOUR } from '@rackmates/core/time/spans';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { notFound } from '../http/Refused';
import { requirePost } from '../posts/access';
import { posts } from '../posts/tables';
import { EXPORTS_PER_MINUTE } from '../users/account';
import { streamPhotoArchive } from './photoArchive';
import { readPhoto, storePhoto, sweepPhotos } from './store';
import { readUpload, reencode, UPLOAD_LIMITS } from './upload';

const UPLOADS_PER_MINUTE = 30;

export const mediaFeature = (context: Context): Feature => ({
  async routes(serve, app) {
    await app.register(multipart, { limits: UPLOAD_LIMITS });

    serve(
      postRoutes.uploadPhoto,
      async ({ user, request }) => {
        const photo = await reencode(await readUpload(request));
        return { imageKey: await storePhoto(context, user.id, photo) };
      },
      { perMinute: UPLOADS_PER_MINUTE },
    );

    serve(postRoutes.photo, async ({ user, params, reply }) => {
      const { imageKey } = await requirePost(context.db, user.id, eq(posts.imageKey, params.imageKey));
      const jpeg = await readPhoto(context, imageKey);
      if (!jpeg) throw notFound('That photo is gone.');
      await reply
        .type('image/jpeg')
        .headers({ 'Cache-Control': 'private, max-age=86400', Vary: 'Origin, Authorization' })
        .send(jpeg);
    });

    serve(
      postRoutes.exportPhotos,
      async ({ user, reply }) => {
        await reply.type('application/zip').send(await streamPhotoArchive(context, user.id));
      },
      { perMinute: EXPORTS_PER_MINUTE },
    );
  },

  jobs: [{ name: 'delete unused photos', everyMs: HOUR, run: () => sweepPhotos(context) }],

  beforeAccountDeleted: (user, { afterCommit }) => afterCommit(() => sweepPhotos(context, user.id)),
});
