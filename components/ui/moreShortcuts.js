/** A shortcut on another tab opens a screen of the More stack, whose Back returns to that tab. */
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

const ORIGIN_HREFS = new Map([
  ['today', '/'],
  ['stats', '/stats'],
]);

/** @param {'today' | 'stats'} origin */
export function openMoreScreen(pathname, origin) {
  router.navigate({ pathname, params: { origin } }, { withAnchor: true });
}

export function useReturnToOrigin() {
  const navigation = useNavigation();
  const originHref = ORIGIN_HREFS.get(useLocalSearchParams().origin);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        // The Back button and Android's Back send GO_BACK, and the swipe POP. A tab press sends neither.
        const isBack = ['GO_BACK', 'POP'].includes(data.action.type);
        if (originHref && isBack) router.navigate(originHref);
      }),
    [navigation, originHref],
  );
}
