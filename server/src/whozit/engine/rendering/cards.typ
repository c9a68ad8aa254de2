// The game's artwork on transparent pages: the question card, the countdown card, then one page
// per countdown digit. One point is one pixel of an output whose short side is 1080.
// `options.question` is a string, so Typst never interprets it as markup.
#let options = json(bytes(sys.inputs.options))
#let accent = rgb(options.accent_color)
#let dial-diameter = options.dial_diameter * 1pt
#let ring-width = options.ring_width * 1pt
#let ring-radius = options.ring_radius * 1pt
#let max-width = options.max_width * 1pt

#let dark = rgb("#0b0d12")
#let light = rgb("#f3f5fa")
#let outline-color = rgb("#303847")
#let padding = 56pt
#let corner-radius = 52pt

#set page(width: auto, height: auto, margin: 0pt, fill: none)
#set text(font: options.font_families, weight: 800, fill: dark, hyphenate: false)
#set par(leading: 0pt, spacing: 0pt)
#set block(spacing: 0pt)

// Scripts without spaces, and emoji, have break opportunities within a run of characters.
#let unbreakable-run = regex(
  "[^\s\x{200b}\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]+",
)
#let allow-breaks(string) = string.clusters().join("\u{200b}")

// A fixed line box keeps the spacing equal across fonts and leaves room for stacked marks.
#let line-height = 1.24
#let set-line(string, size) = text(
  string,
  size: size,
  top-edge: 0.98em,
  bottom-edge: -0.26em,
  dir: if options.is_right_to_left { rtl } else { ltr },
)
#let measure-width(string, size) = measure(set-line(string, size)).width
#let count-lines(string, size, width) = calc.round(
  measure(set-line(string, size), width: width).height / (line-height * size),
)
#let measure-longest-run(string, size) = calc.max(
  0pt,
  ..string.matches(unbreakable-run).map(run => measure-width(run.text, size)),
)

// Returns the question with extra break opportunities wherever it cannot otherwise fit `width`.
#let make-breakable(size, width) = {
  // Korean has spaces between words, so keep the syllables of a word on one line.
  let string = options.question.replace(regex("\p{Hangul}+"), word => {
    word.text.clusters().join("\u{2060}")
  })
  string = string.replace(unbreakable-run, run => {
    if measure-width(run.text, size) > width { allow-breaks(run.text) } else { run.text }
  })
  let overflows = measure-width(string, size) > 1.1 * width * count-lines(string, size, width)
  if overflows { allow-breaks(options.question) } else { string }
}

// Returns the question at the largest size that fits, in lines of balanced length.
#let fit-question(max-size, width, height) = {
  let string = make-breakable(0.6 * max-size, width)
  let size = max-size
  while (
    measure-longest-run(string, size) > width
      or count-lines(string, size, width) * line-height * size > height
  ) { size *= 0.94 }

  let line-count = count-lines(string, size, width)
  let min-width = calc.max(
    size,
    measure-longest-run(string, size),
    measure-width(string, size) / line-count,
  )
  while 0.96 * width > min-width and count-lines(string, size, 0.96 * width) == line-count {
    width *= 0.96
  }
  block(width: width, align(center, set-line(string, size)))
}

#let centered-glyphs(string, size, fill) = align(center + horizon, text(
  string,
  size: size,
  fill: fill,
  weight: 900,
  top-edge: "cap-height",
  bottom-edge: "baseline",
))

// The question card: tilted, with a badge centered on its top edge.
#context {
  let diameter = 136pt
  let badge = circle(width: diameter, fill: light, inset: 0pt, place(center + horizon, circle(
    width: diameter - 20pt,
    fill: accent,
    inset: 0pt,
    place(center + horizon, centered-glyphs("?", 88pt, dark)),
  )))
  let question = fit-question(100pt, max-width - 2 * padding - 24pt, 340pt)
  let width = calc.max(measure(question).width + 2 * padding, diameter + 200pt)
  rotate(-2deg, reflow: true, block(width: width, {
    v(diameter / 2)
    block(
      width: 100%,
      fill: light,
      radius: corner-radius,
      inset: (top: diameter / 2 + 18pt, bottom: 46pt),
      align(center, question),
    )
    place(top + center, badge)
  }))
}

#pagebreak()
// The countdown card: as high as the dial at its left end, so that it covers little of the subject.
#context {
  let dial = circle(width: dial-diameter, fill: dark, inset: 0pt, place(center + horizon, circle(
    radius: ring-radius,
    stroke: ring-width + outline-color,
  )))
  let heading = text("Lock in your guess", size: 60pt, top-edge: 0.98em, bottom-edge: -0.26em)
  let question = fit-question(40pt, measure(heading).width, 112pt)
  let body = stack(spacing: 6pt, heading, text(weight: 600, fill: outline-color, question))
  pad(left: dial-diameter / 2, y: 14pt, block(
    height: dial-diameter - 28pt,
    fill: light,
    radius: (right: corner-radius),
    inset: (left: dial-diameter / 2 + 32pt, right: 44pt),
    align(center + horizon, body),
  ))
  place(top + left, dial)
}

#for second in range(options.countdown_seconds, 0, step: -1) {
  let side = 2 * ring-radius - ring-width
  page(width: side, height: side, centered-glyphs(str(second), 128pt, light))
}
