.workbench,
.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
}

.desk {
  display: none;
}

@media (min-width: 820px) {
  .workbench {
    align-items: center;
    justify-content: center;
    gap: 24px;
    padding: 16px;
    background: #cbd5e1;
  }

  .phone,
  .desk {
    display: flex;
    height: 100%;
    max-height: 844px;
    border: 0;
    border-radius: 28px;
    box-shadow: 0 12px 40px rgb(15 23 42 / 18%);
    overflow: clip;
  }

  .phone {
    flex: 0 0 390px;
  }

  .desk {
    flex: 0 1 620px;
    min-width: 0;
    background: white;
  }
}
