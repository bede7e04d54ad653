import { randomUUID } from 'node:crypto';
import { followUser } from '../../src/services/feed/follows';
import { acceptFollowerCallable } from '../../src/types/people';
import type { Visibility } from '../../src/types/post';
import {
  waitForEmptyOutbox,
  type HeadlessSession,
} from '../headless/headlessSession';
import { createPostingAccount, postPhoto } from '../headless/postPhoto';
import { drawStagePicture, type StageScene } from './drawStagePicture';
import type { SeedContext } from './SeedContext';

const PICTURE_WIDTH = 720;
const PICTURE_HEIGHT = 540;

interface SamplePerson {
  displayName: string;
  posts: { caption: string; visibility: Visibility; scene: StageScene }[];
}

const UNDERSTUDY: SamplePerson = {
  displayName: 'Sample Understudy',
  posts: [
    {
      caption: 'Sample post: on for the matinee, with forty minutes of notice.',
      visibility: 'public',
      scene: {
        curtainColor: [150, 22, 38],
        lightColor: [255, 226, 170],
        actorPositions: [0.5],
      },
    },
    {
      caption: 'Sample post for contacts: our first run of act two, off book.',
      visibility: 'contacts',
      scene: {
        curtainColor: [26, 52, 130],
        lightColor: [200, 225, 255],
        actorPositions: [0.3, 0.7],
      },
    },
  ],
};

const DIRECTOR: SamplePerson = {
  displayName: 'Sample Director',
  posts: [
    {
      caption: 'Sample post: setting the lights for the last speech.',
      visibility: 'public',
      scene: {
        curtainColor: [16, 92, 64],
        lightColor: [255, 200, 110],
        actorPositions: [0.66],
      },
    },
  ],
};

async function seedPerson({
  displayName,
  posts,
}: SamplePerson): Promise<HeadlessSession> {
  const session = await createPostingAccount({
    displayName,
    email: `${randomUUID()}@cuelight.test`,
    password: randomUUID(),
  });
  for (const { scene, ...fields } of posts) {
    await postPhoto(
      session,
      drawStagePicture(scene, PICTURE_WIDTH, PICTURE_HEIGHT),
      {
        ...fields,
        aspectRatio: PICTURE_WIDTH / PICTURE_HEIGHT,
      },
    );
  }
  return session;
}

/** The Pro login gets a feed and a request. The Free login follows nobody, so it sees suggestions. */
export async function seedFeed({ pro }: SeedContext): Promise<void> {
  const [understudy, director] = await Promise.all([
    seedPerson(UNDERSTUDY),
    seedPerson(DIRECTOR),
  ]);
  await followUser(pro, understudy.userId, UNDERSTUDY.displayName);
  await followUser(director, pro.userId, 'the Pro login');
  await Promise.all([pro, director].map(waitForEmptyOutbox));
  await understudy.backend.call(acceptFollowerCallable, {
    followerId: pro.userId,
  });
  await Promise.all([understudy.dispose(), director.dispose()]);
}
