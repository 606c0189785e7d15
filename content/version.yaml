# Increase this before publishing: apps download packs only from a newer manifest.
contentVersion: 1
