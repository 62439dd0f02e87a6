import { importRoutes, type PoolImport } from '@shoal/core/contract/imports';
import { poolRoutes } from '@shoal/core/contract/pools';
import type { Actor, Cast } from './cast';

const AGENCY_LIST = `Dry dock crew, last season;;;;;;
First name;Surname;E-mail;Town;Trade;Key skills;Availability
Duarte;Vilar;duarte.vilar@example.com;Matosinhos;Pipe welder;Welding (5), Pipe fitting (4);Immediately
Olena;Koval;olena.koval@example.com;Porto;Marine painter;Spray painting (4), Blasting (3);Immediately
Amadou;Baldé;amadou.balde@example.com;Porto;Rigger;Rigging (5), Scaffolding (3);Immediately
Leonor;Paiva;leonor.paiva@example.com;Aveiro;Marine electrician;Electrical wiring (4);
Xabier;Otero;xabier.otero@example.com;Vigo;Plater;Welding (4), Blueprint reading;Immediately
Nuno;Seixas;nuno.seixas at example.com;Porto;Scaffolder;Scaffolding (4);
Irina;Popa;irina.popa@example.com;Braga;Welder;Welding (3);after Easter`;

async function importFile(staff: Actor, poolId: string, fileName: string, content: string): Promise<void> {
  const { id } = await staff.upload<PoolImport>(`/pools/${poolId}/imports`, content, fileName);
  await staff.call(importRoutes.confirm, { id });
}

export async function seedImports({ recruiter, otherAdmin, talent, pools }: Cast): Promise<void> {
  await importFile(recruiter, pools.yard, 'Dry dock crew.csv', AGENCY_LIST);
  const pool = await otherAdmin.call(poolRoutes.create, {
    name: 'Touring crew',
    city: 'Lisboa',
    is_open: false,
  });
  const row = `${talent.email},${talent.profile.display_name},Porto,"Rigging:3, Truss assembly:4"`;
  await importFile(otherAdmin, pool.id, 'Summer tour.csv', `Email,Name,City,Skills\n${row}`);
}
