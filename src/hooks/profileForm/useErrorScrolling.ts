import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { ProfileFieldName } from '@domain/profileFormValues';
import type { RegisterAnchor } from '@/components/profileForm/FieldAnchor';

/** The fields that can have an error, from the top of the form to its bottom. */
const FIELD_ORDER: ProfileFieldName[] = [
  'avatarUrl',
  'name',
  'handle',
  'location',
  'address',
  'bio',
  'youtubeLinks',
  'openingHours',
  'whatsapp',
];

type ErrorScrolling = {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The view around all fields, at the top of the scrolling content. */
  contentRef: RefObject<View | null>;
  registerAnchor: RegisterAnchor;
  scrollToFirstField: (fieldNames: string[]) => void;
};

export function useErrorScrolling(): ErrorScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const anchorsRef = useRef(new Map<ProfileFieldName, View | null>());
  return {
    scrollRef,
    contentRef,
    registerAnchor(name, view) {
      anchorsRef.current.set(name, view);
    },
    scrollToFirstField(fieldNames) {
      const firstName = FIELD_ORDER.find((name) => fieldNames.includes(name));
      if (!firstName || !contentRef.current) return;
      anchorsRef.current
        .get(firstName)
        ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    },
  };
}
