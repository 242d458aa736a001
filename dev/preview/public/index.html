<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Earshot</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* react-native-safe-area-context measures this element. These are an iPhone's insets. */
      body > div[style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div[style*='background-color: rgb(0, 150, 136)'] {
        background-color: white !important;
      }
      /* The browser's image drag would interrupt the carousel's gesture. */
      img {
        -webkit-user-drag: none;
      }
      /* The stand-in for the system's dialogs. */
      dialog {
        width: 270px;
        padding: 20px 0 0;
        border: 0;
        border-radius: 16px;
        font:
          13px/18px system-ui,
          sans-serif;
        text-align: center;
        white-space: pre-line;
        overflow-wrap: anywhere;
      }
      dialog::backdrop {
        background: #0006;
      }
      dialog h2 {
        margin: 0 16px;
        font-size: 17px;
        line-height: 22px;
      }
      dialog p {
        margin: 4px 16px 18px;
      }
      dialog button {
        width: 100%;
        min-height: 44px;
        border: 0;
        border-top: 1px solid #8884;
        outline: none;
        background: none;
        color: light-dark(#0066d6, #409cff);
        font-size: 17px;
      }
      dialog button.destructive {
        color: light-dark(#d70015, #ff6961);
      }
      .alert-banner {
        position: fixed;
        inset: 52px 8px auto;
        display: grid;
        gap: 2px;
        width: min(100% - 16px, 420px);
        margin: auto;
        padding: 12px 16px;
        border: 0;
        border-radius: 22px;
        background: light-dark(#fff, #2c2c2e);
        color: light-dark(#000, #fff);
        box-shadow: 0 8px 32px #0004;
        font: 15px system-ui;
        text-align: left;
      }
      .alert-banner * {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
