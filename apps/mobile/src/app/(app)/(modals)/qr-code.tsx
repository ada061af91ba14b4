import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { QrCodeScreen } from '../../../features/sharing/qr-code-screen';

/** A parameter that a link repeats arrives as an array, and counts as absent. */
const textSchema = v.fallback(v.optional(v.string()), undefined);
const paramsSchema = v.object({ url: textSchema, title: textSchema, subtitle: textSchema, avatarName: textSchema });

export default function QrCodeRoute(): ReactNode {
  return <QrCodeScreen {...v.parse(paramsSchema, useLocalSearchParams())} />;
}
