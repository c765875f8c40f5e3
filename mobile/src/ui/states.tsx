import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { asProblem, offlineProblem, type Problem } from '@/api';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

/** A gray block in the shape of what is loading. Put blocks inside `Loading`. */
export function Skeleton({ className = 'h-4' }: { className?: string }) {
  return <View className={`rounded-md bg-fill ${className}`} />;
}

/** Pulses its skeletons. With none, it shows a few rows. */
export function Loading({ children }: { children?: ReactNode }) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true)), [opacity]);
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[{ gap: 12 }, pulse]}>
      {children ??
        [0, 1, 2].map((row) => (
          <View key={row} className="gap-3 rounded-xl bg-card p-4">
            <Skeleton className="h-5 w-1/2" />
            <Skeleton className="h-4 w-4/5" />
          </View>
        ))}
    </Animated.View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function EmptyView({ icon, title, message, action, children }: EmptyProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-action-tint">
        <Icon name={icon} size={32} tone="action" />
      </View>
      <Heading className="text-center">{title}</Heading>
      {message ? (
        <Text variant="callout" tone="second" className="max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3" {...action} />}
      {children}
    </View>
  );
}

export function ProblemView({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const { offline, status, message, requestId, retryable } = asProblem(error);
  if (status === 404) return <EmptyView icon="eye-off-outline" title="Not available" message={message} />;
  return (
    <EmptyView
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? 'No connection' : "That didn't load"}
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    >
      {retryable && requestId ? (
        <Text selectable variant="caption" tone="faint" className="mt-2 text-center">
          Reference: {requestId}
        </Text>
      ) : null}
    </EmptyView>
  );
}

export interface QueryLike<Data> {
  data: Data | undefined;
  error: Problem | null;
  isPaused: boolean;
  refetch: () => unknown;
}

/** Why a query has nothing to show. Cached data outlives a lost connection, but not a refusal. */
export function blockingProblem({ data, error, isPaused }: QueryLike<unknown>) {
  if (error && (data === undefined || !error.retryable)) return error;
  return data === undefined && isPaused ? offlineProblem() : null;
}

interface QueryProps<Data> {
  query: QueryLike<Data>;
  skeleton?: ReactNode;
  /** Shown when the reply is a list with no items. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Picks among a query's loading, offline, error, empty and loaded views. */
export function QueryView<Data>({ query, skeleton, empty, children }: QueryProps<Data>) {
  const problem = blockingProblem(query);
  if (problem) return <ProblemView error={problem} onRetry={query.refetch} />;
  if (query.data === undefined) return <Loading>{skeleton}</Loading>;
  if (empty !== undefined && (query.data as { items?: unknown[] } | null)?.items?.length === 0) return empty;
  return children(query.data);
}

/** Stands in for a screen that threw while drawing. */
export function CrashView({ retry }: { retry: () => unknown }) {
  return (
    <View role="main" className="flex-1 bg-page">
      <EmptyView
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}
