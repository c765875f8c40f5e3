import type { StaffDecision } from '@market/contract';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { showDay } from '@/lib';
import { Button, Divider, Tag, Text } from '@/ui';
import { caseHref } from '../console/shift';
import { ReverseSheet } from './ReverseSheet';

/** Past decisions. Those of the case on screen can be reversed, and the others lead to their cases. */
export function DecisionList({ decisions, caseId }: { decisions: StaffDecision[]; caseId?: string }) {
  const [reversing, setReversing] = useState<StaffDecision | null>(null);
  return (
    <>
      {decisions.map((decision, at) => {
        const { id, summary, title, reason, moderatorName, createdAt, reversedAt, reversible } = decision;
        const here = decision.caseId === caseId;
        return (
          <Fragment key={id}>
            {at > 0 && <Divider />}
            <View className="flex-row items-start gap-2">
              <View className="flex-1 gap-0.5">
                <Text strong variant="label">
                  {here ? summary : `${summary}: ${title}`}
                </Text>
                <Text variant="note" tone="second">{`${moderatorName} · ${showDay(createdAt)}`}</Text>
                {reason ? <Text variant="note">{reason}</Text> : null}
                {reversedAt && <Tag label="Reversed" />}
              </View>
              {here && reversible && (
                <Button small variant="secondary" label="Reverse" onPress={() => setReversing(decision)} />
              )}
              {!here && (
                <Button
                  small
                  role="link"
                  variant="plain"
                  label="Case"
                  onPress={() => router.push(caseHref(decision.caseId))}
                />
              )}
            </View>
          </Fragment>
        );
      })}
      {reversing && <ReverseSheet decision={reversing} onClose={() => setReversing(null)} />}
    </>
  );
}
