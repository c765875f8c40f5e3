.outline-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--action-tint);
  font-family: DMSans_400Regular, sans-serif;
}
.outline-map .leaflet-bottom {
  bottom: var(--foot-inset);
}
.outline-map .leaflet-control-attribution,
.outline-map .leaflet-control-scale-line {
  background: var(--card);
  color: var(--second);
  border-color: var(--faint);
  text-shadow: none;
  font-size: 11px;
}
.outline-map .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--line-strong);
  border-radius: 14px;
}
.outline-map .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--line);
  background: var(--card);
  color: var(--ink);
  line-height: 42px;
}
.outline-map .town-name span {
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  color: var(--second);
  font-size: 12px;
}
.outline-map .town-name .city {
  color: var(--ink);
  font:
    14px DMSans_600SemiBold,
    sans-serif;
}
