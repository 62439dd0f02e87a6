import { companyRoutes } from '@shoal/core/contract/companies';
import { poolRoutes } from '@shoal/core/contract/pools';
import sharp from 'sharp';
import type { Actor, Cast } from './cast';

const DOURO_LOGO_SHAPES = `<rect width="256" height="256" fill="#0c4a6e"/>
  <path d="M122 48v92H62zM136 76l50 64h-50z" fill="#fff"/>
  <path d="M48 176q20-20 40 0t40 0 40 0 40 0" fill="none" stroke="#7dd3fc" stroke-width="14" stroke-linecap="round"/>`;

const TEJO_LOGO_SHAPES = `<rect width="256" height="256" fill="#9d174d"/>
  <path d="M64 112v32M96 84v88M128 60v136M160 96v64M192 116v24" stroke="#fde68a" stroke-width="18" stroke-linecap="round"/>`;

async function uploadLogo(admin: Actor, shapes: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">${shapes}</svg>`;
  const { url } = await admin.upload('/files', await sharp(Buffer.from(svg)).png().toBuffer());
  await admin.call(companyRoutes.update, { logo_url: url });
}

export async function seedCompanies({ admin, otherAdmin, pools }: Cast): Promise<void> {
  await uploadLogo(admin, DOURO_LOGO_SHAPES);
  await uploadLogo(otherAdmin, TEJO_LOGO_SHAPES);
  await admin.call(companyRoutes.invite, { email: 'teresa.matos@douro-marine.example' });
  await admin.call(poolRoutes.createInviteLink, { id: pools.yard });

  const requests = await admin.call(poolRoutes.members, {
    id: pools.offshore,
    status: 'requested',
    limit: 1,
  });
  const user_ids = requests.items.map(({ user_id }) => user_id);
  await admin.call(poolRoutes.setMembers, { id: pools.offshore, user_ids, status: 'removed' });
}
