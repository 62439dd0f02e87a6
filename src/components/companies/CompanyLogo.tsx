import type { ReactElement } from 'react';
import { StoredFile } from '@/components/files/StoredFile';
import { Avatar } from '@/components/ui/Avatar';

interface Props {
  name: string;
  url: string | null;
  size?: number;
}

/** A company's logo or, if it has none or the download fails, its initials. */
export function CompanyLogo({ name, url, size = 40 }: Props): ReactElement {
  const avatar = <Avatar name={name} size={size} />;
  return url ? (
    <StoredFile url={url} label={`Logo of ${name}`} variant="logo" size={size} errorFallback={avatar} />
  ) : (
    avatar
  );
}
