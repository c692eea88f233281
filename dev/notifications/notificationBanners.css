.notification-list {
  position: absolute;
  /* Below the top controls, which stay usable while a banner is shown. */
  inset: 112px 8px auto;
  z-index: 10;
  display: grid;
  gap: 6px;
  max-width: 420px;
  max-height: 50%;
  margin-inline: auto;
  overflow-y: auto;
}

.notification-banner {
  display: flex;
  align-items: start;
  border-radius: 22px;
  background: #38383d;
}

.notification-banner button {
  border: 0;
  background: none;
  color: #fff;
  font:
    14px/1.35 Inter,
    system-ui,
    sans-serif;
  cursor: pointer;
}

.notification-banner .notification-content {
  display: grid;
  flex: 1;
  gap: 2px;
  padding: 12px 0 12px 16px;
  text-align: left;
}

.notification-banner small {
  color: #c7c7cc;
}

.notification-banner .notification-dismiss {
  width: 48px;
  height: 48px;
  font-size: 20px;
}
