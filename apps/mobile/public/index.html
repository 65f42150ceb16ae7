<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6F2EA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141614" media="(prefers-color-scheme: dark)" />
    <title>Bible Study Notebook</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f6f2ea;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #141614;
        }
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url(/icon.svg) center / 72px no-repeat;
      }
      #too-old {
        display: none;
        position: fixed;
        top: 0;
        padding: 24px;
        font: 16px/1.4 sans-serif;
      }
      /* The lh unit came with Safari 16.4, the first that can read the app's script. */
      @supports not (height: 1lh) {
        #root:empty {
          background: none;
        }
        #root:empty + #too-old {
          display: block;
        }
      }
      * {
        scrollbar-width: thin;
      }
      /* One green that stands out on both the light and the dark grounds. */
      :focus-visible {
        outline: 2px solid #3d8f78;
        outline-offset: -2px;
      }
      /* A text field shows focus by its caret and its own border. */
      :is(textarea, input:not([role='switch']), [tabindex='-1']):focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript
      >This notebook needs JavaScript. · Este caderno precisa de JavaScript. · Este cuaderno
      necesita JavaScript.</noscript
    >
    <div id="root"></div>
    <div id="too-old">
      <p>This browser is too old for the notebook. Update it, or iOS on an iPhone or iPad.</p>
      <p lang="pt">
        Este navegador é antigo demais para o caderno. Atualize-o, ou o iOS no iPhone e no iPad.
      </p>
      <p lang="es">
        Este navegador es demasiado antiguo para el cuaderno. Actualízalo, o iOS en un iPhone o
        iPad.
      </p>
      <p>iOS 16.4+ · Safari 16.4+ · Chrome 109+ · Firefox 120+</p>
    </div>
  </body>
</html>
