import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ToastHost } from '@/components/common';
import { ClipButton } from '@/components/my/ClipButton';
import { queryClient } from '@/services/queryCache';
import { fetchClips, sendPendingClips } from '@/stores/clips';
import { beginSession } from '@/stores/session';
import { pause, standin } from './support/app';
import { plansOf } from './support/memberData';

test('a clip renders only its own button again, from the tap to the refreshed list', async () => {
  const member = await standin.newMember();
  const races = await Promise.all(
    ['race-open', 'race-cheap'].map((id) => standin.api('GET', `/races/${id}`)),
  );
  await beginSession({ ...member, displayName: 'Aoi' }, { accessToken: member.token });
  await fetchClips();

  const rendered = new Set<string>();
  render(
    <QueryClientProvider client={queryClient}>
      <ToastHost>
        {races.map((race) => (
          <Profiler key={race.id} id={race.id} onRender={(id) => rendered.add(id)}>
            <ClipButton race={race} />
          </Profiler>
        ))}
      </ToastHost>
    </QueryClientProvider>,
  );
  await pause(0);
  rendered.clear();

  fireEvent.press(screen.getByRole('switch', { name: /Minato/ }));
  await act(() => sendPendingClips().then(fetchClips));
  await pause(0);
  expect(await plansOf(standin, member)).toEqual(['race-open']);
  expect([...rendered]).toEqual(['race-open']);
});
