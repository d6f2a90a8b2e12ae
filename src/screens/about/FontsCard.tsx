import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { NavigationRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

import { FONT_CREDITS, OPEN_FONT_LICENSE_SECTIONS } from './fontLicenses';

export function FontsCard(): ReactNode {
  return (
    <Card>
      <CardHeader title="Typefaces" icon="text-outline" />
      <FontRow {...FONT_CREDITS.crimsonText} />
      <Divider />
      <FontRow {...FONT_CREDITS.mateSc} />
    </Card>
  );
}

function FontRow({ name, copyright }: { name: string; copyright: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <NavigationRow
        title={name}
        description="SIL Open Font License 1.1"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={name} onClose={() => setIsOpen(false)}>
          <Text>{copyright}</Text>
          {OPEN_FONT_LICENSE_SECTIONS.map(({ heading, paragraphs }) => (
            <View key={heading} className="gap-1.5">
              <Text role="heading" variant="label">
                {heading}
              </Text>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} variant="secondary" color="text">
                  {paragraph}
                </Text>
              ))}
            </View>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
