import { type ReactNode, useState } from 'react';
import { AppText } from '../components/AppText';
import { ExpandableRow } from '../components/ExpandableRow';
import { Page } from '../components/Page';
import { RowGroup } from '../components/RowGroup';
import { Section } from '../components/Section';
import { HELP_SECTIONS } from '../constants/helpTopics';
import type { ScreenProps } from '../constants/routes';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactNode {
    const [expandedTitle, setExpandedTitle] = useState<string | null>(null);
    return (
        <Page title="Help" subtitle="What blocking can and can’t do" onBack={navigation.goBack}>
            {HELP_SECTIONS.map(section => (
                <Section key={section.title} title={section.title}>
                    <RowGroup>
                        {section.topics.map(({ icon, title, answer }) => (
                            <ExpandableRow
                                key={title}
                                icon={icon}
                                title={title}
                                isExpanded={title === expandedTitle}
                                onPress={() => setExpandedTitle(title === expandedTitle ? null : title)}>
                                <AppText>{answer}</AppText>
                            </ExpandableRow>
                        ))}
                    </RowGroup>
                </Section>
            ))}
        </Page>
    );
}
