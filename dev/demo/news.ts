import { newsRoutes } from '@shoal/core/contract/news';
import type { Sent } from '@shoal/core/contract/route';
import sharp from 'sharp';
import type { Actor, Cast } from './cast';

const windowShapes = Array.from(
  { length: 11 },
  (_, index) => `<rect x="${392 + index * 38}" y="356" width="22" height="14" rx="3"/>`,
);
const reflectionShapes = Array.from(
  { length: 6 },
  (_, index) =>
    `<rect x="${790 + index * 18}" y="${470 + index * 20}" width="${240 - index * 36}" height="5" rx="2"/>`,
);

const FERRY_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="600">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#2a1052"/><stop offset=".6" stop-color="#c2477a"/><stop offset="1" stop-color="#ff8c42"/>
  </linearGradient>
  <rect width="1200" height="450" fill="url(#sky)"/>
  <circle cx="910" cy="380" r="120" fill="#ffd9a0"/>
  <rect y="450" width="1200" height="150" fill="#221043"/>
  <path d="M300 390h600l-60 72H330zM370 338h460l20 54H360zM450 296h280l20 44H440zM510 244h56l10 54h-70z" fill="#120826"/>
  <path d="M110 452V150h40v302M60 150h380L130 90zM400 150v90M110 210l40 60-40 60 40 60-40 60" fill="none" stroke="#120826" stroke-width="8"/>
  <g fill="#ffd9a0" opacity=".8">${[...windowShapes, ...reflectionShapes].join('')}</g>
</svg>`;

async function publishPost(author: Actor, post: Sent<typeof newsRoutes.create>): Promise<string> {
  const { id } = await author.call(newsRoutes.create, post);
  await author.call(newsRoutes.publish, { id });
  return id;
}

export async function seedNews({ admin, recruiter, otherAdmin, pools, members }: Cast): Promise<void> {
  const image = await admin.upload('/files', await sharp(Buffer.from(FERRY_SVG)).png().toBuffer());
  const id = await publishPost(admin, {
    title: 'Three more ferries are coming to the yard',
    body: 'We have signed for the refit of three river ferries, which keeps both docks full for eight months.\n\nWe will need welders, riggers and electricians, and this pool hears first. Check that your skills and your available-from date are right, because that is what we search by.',
    image_url: image.url,
    pool_ids: [pools.yard, pools.offshore],
  });
  await admin.call(newsRoutes.pin, { id, pinned: true });
  await Promise.all(members.yard.slice(0, 58).map((reader) => reader.call(newsRoutes.markRead, { id })));

  await publishPost(otherAdmin, {
    title: 'Travel is paid on the summer tour',
    body: 'For any stage more than 50 km from home, log your ticket as an expense and we pay it with your hours.',
    pool_ids: [pools.events],
  });
  await publishPost(recruiter, {
    title: 'Submit your week by Monday noon',
    body: 'Hours that reach us by noon on Monday are approved that day and paid on Friday. Later ones go into the next run.',
    pool_ids: [pools.yard],
  });
  await recruiter.call(newsRoutes.create, {
    title: 'A shuttle from the station',
    body: 'From next month a free shuttle meets the early trains and runs to gate 2.',
    pool_ids: [pools.yard],
  });
}
