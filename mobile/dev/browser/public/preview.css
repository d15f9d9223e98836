html,
body,
#phone,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font-family: Inter, sans-serif;
}
#phone {
  position: relative;
  overflow: hidden;
  isolation: isolate;
}
#root {
  display: flex;
  isolation: isolate;
}
#root * {
  scrollbar-width: none;
}
#root :is(input, textarea) {
  outline: none;
}

#root ::selection {
  background: #0f988440;
}
#root textarea {
  field-sizing: content;
}

#status-bar,
#home-indicator {
  position: absolute;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}
#status-bar {
  inset: 18px 32px auto 40px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 15px;
  font-weight: 600;
}
#status-bar::before {
  content: attr(data-time);
}
#status-bar::after {
  content: '';
  width: 18px;
  height: 8px;
  border-radius: 2px;
  background: white;
  outline: 1.5px solid;
  outline-offset: 1px;
}
#home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

#scenarios {
  display: none;
}

@media (min-width: 800px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    color-scheme: light dark;
    background: light-dark(#d8dad5, #252d2a);
  }
  #phone,
  #scenarios {
    height: min(844px, 100% - 24px);
  }
  #phone {
    flex: 0 0 390px;
    border-radius: 44px;
    box-shadow: 0 12px 48px #0003;
  }
  #scenarios {
    display: block;
    flex: 0 1 440px;
    overflow-y: auto;
    font-size: 13px;
  }
  #scenarios h2 {
    margin: 18px 0 6px;
    font-size: inherit;
  }
  #scenarios a {
    display: inline-block;
    margin: 2px 4px 2px 0;
    padding: 5px 10px;
    border-radius: 99px;
    background: light-dark(#f4f4f0, #181e1c);
    color: inherit;
    text-decoration: none;
  }
  #scenarios a[aria-current='true'] {
    background: #0a7362;
    color: white;
  }
}
