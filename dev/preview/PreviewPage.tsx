import './preview.css';

import { useFonts } from 'expo-font';
import { useRef, type ReactNode } from 'react';

import type { Services } from '@/device/services';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorMessage } from '@/lib/api/failures';
import { FONT_FILES } from '@/theme/fonts';

import { signInWithInboxCode } from './inbox-client';
import { LatestCode } from './LatestCode';
import { readPreviewSetting, writePreviewSetting, type PreviewSetting } from './settings';
import { DEMO_CITY } from '../demo/city';
import { DEMO_LOGINS } from '../demo/logins';
import { DEMO_RES_IDS } from '../demo/res-ids';

/** Must match the breakpoint in preview.css. */
const isWideWindow = window.matchMedia('(min-width: 760px)').matches;
const initialUrl = window.location.href;

function SettingCheckbox({ name, label }: { name: PreviewSetting; label: string }): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={readPreviewSetting(name)}
        onChange={({ target }) => writePreviewSetting(name, target.checked)}
      />
      {label}
    </label>
  );
}

export function PreviewPage({ services }: { services: Services }): ReactNode {
  useFonts(FONT_FILES);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const panelRef = useRef<HTMLDetailsElement>(null);

  const signIn = useAsyncAction(async (email: string) => {
    await signInWithInboxCode(services, email);
    frameRef.current?.contentWindow?.location.assign('/');
    panelRef.current?.toggleAttribute('open', isWideWindow);
  });

  return (
    <div id="preview">
      <iframe ref={frameRef} title="Whichdoor" src={initialUrl} />
      <details ref={panelRef} open={isWideWindow}>
        <summary>
          Test logins <LatestCode apiUrl={services.apiUrl} />
        </summary>
        {DEMO_LOGINS.map(({ email, description }) => (
          <button key={email} disabled={signIn.isPending} onClick={() => signIn.execute(email)}>
            {email} <small>{description}</small>
          </button>
        ))}
        {signIn.error !== null && <p role="alert">{getErrorMessage(signIn.error)}</p>}
        <h2>This phone</h2>
        <SettingCheckbox name="usesDemoLocation" label={`Is in ${DEMO_CITY.name}, the demo city`} />
        <SettingCheckbox name="isCameraAllowed" label="Allows the camera" />
        <SettingCheckbox name="hasMailAccount" label="Has a mail account" />
        <h2>ResIDs to try</h2>
        {DEMO_RES_IDS.map(({ resId, description }) => (
          <p key={resId}>
            <code>{resId}</code> <small>{description}</small>
          </p>
        ))}
      </details>
    </div>
  );
}
