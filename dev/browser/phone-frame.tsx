import type { ComponentType } from 'react';

import './phone-frame.css';

/** On a wide window the app sits at a phone's size, with the dev desk beside it. */
export function inPhoneFrame(App: ComponentType, deskUrl: string | undefined) {
  return function Workbench() {
    return (
      <div className="workbench">
        <div className="phone">
          <App />
        </div>
        {deskUrl && (
          <iframe
            className="desk"
            title="Dev desk"
            src={deskUrl}
            loading="lazy"
            allow="clipboard-write"
          />
        )}
      </div>
    );
  };
}
