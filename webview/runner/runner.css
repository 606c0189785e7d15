html,
body,
iframe {
  display: block;
  width: 100%;
  height: 100%;
  margin: 0;
  border: 0;
}

/* A web page is white unless its own CSS says otherwise. */
iframe {
  background: white;
}
