export default function DocumentTitle({ title }: { title: string }) {
  return <title>{`${title} · Preboard Console`}</title>;
}
