import {
  type AlertChoices,
  alertRoutes,
  type Channel,
  CHANNELS,
  NOTICE_TOPICS,
  TOPIC_NAMES,
} from '@shoal/core/contract/notices';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { keys, useRead } from '@/hooks/reads';
import { showRefusal } from '@/hooks/ui/busy-press';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { useWrite } from '@/hooks/writes';
import { cn } from '@/lib/cn';
import { TOPIC_TILES } from './topics';

const CHANNEL_NAMES: Record<Channel, string> = { alert: 'Alerts', email: 'E-mail' };

/** The largest scale at which "Assignments" fits beside the checkboxes on a 320 px screen. */
const MAX_TOPIC_FONT_SCALE = 1.7;

function ToggleGrid({ choices }: { choices: AlertChoices }): ReactElement {
  const hasLargeText = useHasLargeText();
  const set = useWrite(alertRoutes.set, {
    refresh: [alertRoutes.read],
    optimistic: (cache, { topic, channel, enabled }) =>
      cache.setQueryData<AlertChoices>(
        keys.read(alertRoutes.read, {}),
        (old) => old && { ...old, [topic]: { ...old[topic], [channel]: enabled } },
      ),
  });
  return (
    <Card className="gap-0 py-2 pr-2">
      <View aria-hidden className="flex-row justify-end py-2">
        {CHANNELS.map((channel) => (
          <Text
            key={channel}
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            variant="label"
            className="w-14 text-center"
          >
            {CHANNEL_NAMES[channel]}
          </Text>
        ))}
      </View>
      {NOTICE_TOPICS.map((topic) => (
        <View key={topic} className="min-h-11 flex-row items-center border-t border-line">
          {!hasLargeText && <Icon icon={TOPIC_TILES[topic].icon} />}
          <Text
            maxFontSizeMultiplier={MAX_TOPIC_FONT_SCALE}
            className={cn('flex-1', !hasLargeText && 'pl-3')}
          >
            {TOPIC_NAMES[topic]}
          </Text>
          {CHANNELS.map((channel) => (
            <View key={channel} className="w-14 items-center">
              <Checkbox
                label={`${CHANNEL_NAMES[channel]} about ${TOPIC_NAMES[topic].toLowerCase()}`}
                hideLabel
                value={choices[topic][channel]}
                onChange={(enabled) => void set({ topic, channel, enabled }).catch(showRefusal)}
              />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

export function AlertSettings(): ReactElement {
  const query = useRead(alertRoutes.read, {});
  return (
    <Section title="Notifications">
      <Loadable query={query}>{(choices) => <ToggleGrid choices={choices} />}</Loadable>
      <Text variant="small">
        Your inbox keeps every notice, whatever you choose. E-mail is only for what waits on you, and for
        messages that you have not read.
      </Text>
    </Section>
  );
}
