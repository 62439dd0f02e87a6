import { type CvSuggestions, profileRoutes } from '@shoal/core/contract/profiles';
import { invalid } from '@shoal/core/errors';
import { excludeExistingNames } from '@shoal/core/rules/text';
import FileUser from 'lucide-react-native/icons/file-user';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFileUpload } from '@/hooks/files';
import type { ProfileForm, ProfileValues } from '@/hooks/profiles';
import { pickDocument } from '@/services/pickers';
import { type CvSelection, CvReview } from './CvReview';

const CV_MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

function getNewSuggestions(suggested: CvSuggestions, profile: ProfileValues): CvSuggestions {
  const headline = suggested.headline === profile.headline ? null : suggested.headline;
  const skills = excludeExistingNames(suggested.skills, profile.skills);
  const certifications = excludeExistingNames(suggested.certifications, profile.certifications);
  if (!headline && skills.length + certifications.length === 0) {
    throw invalid('We found nothing new in this CV. You can add your skills below.');
  }
  return { headline, skills, certifications };
}

/** Fills the form from a CV. Nothing is stored until the form is saved. */
export function CvImport({ form }: { form: ProfileForm }): ReactElement {
  const [suggestions, setSuggestions] = useState<CvSuggestions>();
  const { pickAndUpload, progress, errorMessage } = useFileUpload(
    profileRoutes.parseCv,
    {},
    {
      pickFile: () => pickDocument(CV_MIME_TYPES),
      onUploaded: (response) => setSuggestions(getNewSuggestions(response, form.getValues())),
    },
  );

  function applySelection(selection: CvSelection): void {
    const { skills, certifications = [] } = form.getValues();
    const options = { shouldDirty: true };
    if (selection.headline) form.setValue('headline', selection.headline, options);
    form.setValue('skills', [...skills, ...selection.skills], options);
    form.setValue('certifications', [...certifications, ...selection.certifications], options);
    setSuggestions(undefined);
  }

  return (
    <Card className="gap-3 border-accent/30 bg-accent/5">
      <View className="gap-3 md:flex-row md:items-center">
        <View className="flex-row items-center gap-3 md:flex-1">
          <IconTile icon={FileUser} />
          <View className="flex-1">
            <Text variant="strong">Fill this in from your CV</Text>
            <Text variant="small">A PDF or Word file. It is not kept.</Text>
          </View>
        </View>
        <Button variant="secondary" small label="Choose a CV" onPress={pickAndUpload} />
      </View>
      {progress !== null && <ProgressBar label="Uploading" value={progress} max={1} />}
      {!!errorMessage && <Banner tone="warn" message={errorMessage} />}
      {suggestions && (
        <CvReview
          suggestions={suggestions}
          hasHeadline={!!form.getValues('headline')}
          onAdd={applySelection}
          onClose={() => setSuggestions(undefined)}
        />
      )}
    </Card>
  );
}
