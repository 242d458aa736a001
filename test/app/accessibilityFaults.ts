import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const MIN_TARGET_SIZE = 44;
/** The platform gives these host components a role. */
const TYPES_WITH_NATIVE_ROLE = ['TextInput', 'RCTSwitch'];
const CONTROL_ROLES = ['adjustable', 'button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

function hasControlRole({ type, props }) {
  const role = props.role ?? props.accessibilityRole;
  return TYPES_WITH_NATIVE_ROLE.includes(type) || CONTROL_ROLES.includes(role);
}

/** Pressable and the touchables give their host view an `onClick`. */
function isControl(element) {
  const { type, props } = element;
  return hasControlRole(element) || !!props.onClick || (type === 'Text' && !!props.onPress);
}

function getHostAncestors({ parent }) {
  if (!parent) return [];
  const ancestors = getHostAncestors(parent);
  return typeof parent.type === 'string' ? [parent, ...ancestors] : ancestors;
}

function getSpokenText(node) {
  if (typeof node === 'string') return node;
  return node.props['aria-hidden'] ? '' : node.children.map(getSpokenText).join('');
}

function getLabel(control) {
  return control.props['aria-label'] ?? control.props.accessibilityLabel ?? getSpokenText(control);
}

function isInlineLink(control) {
  return control.type === 'Text' && getHostAncestors(control)[0]?.type === 'Text';
}

/** Jest computes no layout, so the style must guarantee the size. WCAG exempts inline links. */
function hasMinimumTarget(control) {
  const { width, minWidth, height, minHeight } = StyleSheet.flatten(control.props.style) ?? {};
  const isWideEnough = width >= MIN_TARGET_SIZE || minWidth >= MIN_TARGET_SIZE;
  const isTallEnough = height >= MIN_TARGET_SIZE || minHeight >= MIN_TARGET_SIZE;
  return isInlineLink(control) || (isWideEnough && isTallEnough);
}

/**
 * VoiceOver focuses an accessible element as a whole. Only its accessibility actions can offer the
 * links in its text, as a chat bubble's do.
 */
function isReachable(control) {
  const container = getHostAncestors(control).find(({ props }) => props.accessible);
  return !container || (isInlineLink(control) && !!container.props.accessibilityActions);
}

function getControlFaults(control) {
  const label = getLabel(control).trim();
  const faults = [
    !hasControlRole(control) && 'has no role',
    !label && 'has no label',
    !hasMinimumTarget(control) && `has a target below ${MIN_TARGET_SIZE} pt`,
    !isReachable(control) && 'is nested in an accessible element',
  ];
  return faults.filter(Boolean).map((fault) => `"${label || control.type}" ${fault}`);
}

/** One sentence for each fault in what is rendered and exposed to a screen reader. */
export function getAccessibilityFaults() {
  const faults = screen.UNSAFE_root.findAll(
    (element) => typeof element.type === 'string' && isControl(element),
  )
    .filter((control) => !isHiddenFromAccessibility(control))
    .flatMap(getControlFaults);
  const hasHeading = screen.queryAllByRole('heading').length > 0;
  return hasHeading ? faults : [...faults, 'The screen has no heading'];
}
