import { profileRoutes } from '@shoal/core/contract/profiles';
import type { Parsed, Sent } from '@shoal/core/contract/route';
import type { DefaultValues } from 'react-hook-form';
import { type Form, useCheckedForm } from './form';

export type ProfileValues = Sent<typeof profileRoutes.save>;
export type ProfileForm = Form<ProfileValues, Parsed<typeof profileRoutes.save>>;

export function useProfileForm(defaultValues: DefaultValues<ProfileValues>): ProfileForm {
  return useCheckedForm(profileRoutes.save.input, defaultValues);
}
